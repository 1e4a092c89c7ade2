"""The calls that the app and the stores make to the server."""

from tests.support.clients import Client
from tests.support.google_play import create_push_request, create_push_token


async def verify_receipt(user, store, product_id, receipt):
    body = {"store": store, "productId": product_id, "receipt": receipt}
    return await user.post("/entitlements/verify", body)


async def verify_transaction(user, app_store, transaction):
    receipt = app_store.sign_payload(transaction)
    return await verify_receipt(user, "appStore", transaction["productId"], receipt)


async def buy_from_app_store(user, app_store, product_id):
    """Returns the transaction, which the server has granted."""
    transaction = app_store.create_transaction(product_id, user)
    (await verify_transaction(user, app_store, transaction)).raise_for_status()
    return transaction


async def post_app_store_notification(server, notification):
    return await server.anonymous.post("/store-notifications/appStore", notification)


async def notify_from_app_store(server, app_store, notification_type, transaction, **data):
    notification = app_store.create_notification(notification_type, transaction, **data)
    (await post_app_store_notification(server, notification)).raise_for_status()


async def post_play_notification(server, event, token=None):
    sender = Client(server, create_push_token() if token is None else token)
    return await sender.post("/store-notifications/googlePlay", create_push_request(event))


async def get_plan(user):
    return (await user.get("/me")).raise_for_status().json()["plan"]


async def get_tier_and_credits(user):
    plan = await get_plan(user)
    return plan["tier"], plan["credits"]
