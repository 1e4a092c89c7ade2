"""A local OpenID Connect issuer."""

import time
from contextlib import asynccontextmanager

import jwt
from aiohttp import web
from aiohttp.test_utils import TestServer
from cryptography.hazmat.primitives.asymmetric import rsa

KEY_ID = "signing-key"
SIGNING_KEY = rsa.generate_private_key(65537, 2048)
FOREIGN_KEY = rsa.generate_private_key(65537, 2048)


def sign_id_token(claims, key=SIGNING_KEY):
    now = int(time.time())
    claims = {"iat": now, "exp": now + 600} | claims
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(present_claims, jwt.Key.load(key, "RS256"), "RS256", headers={"kid": KEY_ID})


async def handle_keys_request(request):
    key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    return web.json_response({"keys": [key | {"kid": KEY_ID, "alg": "RS256", "use": "sig"}]})


@asynccontextmanager
async def serve_routes(*routes):
    """Serves aiohttp routes on an ephemeral loopback port, and yields the base URL."""
    app = web.Application()
    app.add_routes(routes)
    async with TestServer(app) as server:
        yield f"http://127.0.0.1:{server.port}"
