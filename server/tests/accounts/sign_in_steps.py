from bashirni.gateways.container import get_gateways

PHONE = "+96555123456"


def request_code(client, phone=PHONE, **options):
    return client.post("/auth/code", json={"phone": phone}, **options)


def verify_code(client, code, phone=PHONE):
    return client.post("/auth/verify", json={"phone": phone, "code": code})


def get_sent_code(phone=PHONE):
    return get_gateways().sms.codes_by_phone[phone]


def get_wrong_code(phone=PHONE):
    return "111111" if get_sent_code(phone) == "000000" else "000000"


def sign_in_with_code(client, phone=PHONE):
    request_code(client, phone)
    return verify_code(client, get_sent_code(phone), phone)


def register_push_token(client, token="token-1"):
    return client.put("/me/push-token", json={"token": token, "platform": "ios"})
