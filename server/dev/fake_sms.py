from collections.abc import Callable

from bashirni.gateways.sms import SmsDeliveryError


class FakeSmsGateway:
    """Keeps the last code sent to each phone."""

    def __init__(self, on_send: Callable[[str, str], None] = lambda phone, code: None) -> None:
        self.codes_by_phone: dict[str, str] = {}
        self.is_available = True
        self.on_send = on_send

    def send_sign_in_code(self, phone: str, code: str) -> None:
        if not self.is_available:
            raise SmsDeliveryError("FakeSmsGateway.is_available is False.")
        self.codes_by_phone[phone] = code
        self.on_send(phone, code)
