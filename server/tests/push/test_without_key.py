from tiptoe.adapters.apns import create_apns_client


def test_no_client_is_created_without_a_key(settings, clock):
    assert create_apns_client(settings, clock) is None


async def test_registration_says_that_push_is_not_configured(user):
    response = await user.put("/push/device-token", {"token": "ab" * 32})

    assert response.json() == {"isPushConfigured": False}
