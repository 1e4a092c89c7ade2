import asyncio
import os
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

from dev.database import DEFAULT_DATABASE_URL, create_database, drop_database


@contextmanager
def create_test_database():
    """Yields the URL of an empty database, on the PostgreSQL server that DATABASE_URL names."""
    base_url = urlsplit(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    query = f"?{base_url.query}" if base_url.query else ""
    url = f"{base_url.scheme}://{base_url.netloc}/tiptoe_test_{uuid4().hex}{query}"
    asyncio.run(create_database(url))
    try:
        yield url
    finally:
        asyncio.run(drop_database(url))
