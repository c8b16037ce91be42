"""The deletion page's message for each error code."""

from bashirni.accounts.errors import AccountErrorCode, AccountFieldErrorCode
from bashirni.core.errors import CommonFieldErrorCode

CONFIRMATION_WORD = "حذف"
MISSING_CONFIRMATION_MESSAGE = f"اكتب كلمة «{CONFIRMATION_WORD}» لتأكيد الحذف."

MESSAGES_BY_CODE: dict[str, str] = {
    AccountFieldErrorCode.INVALID_PHONE: "اكتب رقم هاتفك من 8 أرقام.",
    AccountFieldErrorCode.NOT_A_KUWAIT_NUMBER: "الحسابات في بشّرني بأرقام كويتية فقط.",
    AccountFieldErrorCode.NOT_A_MOBILE_NUMBER: "هذا ليس رقم هاتف نقال. اكتب رقم نقالك.",
    CommonFieldErrorCode.INVALID: "اكتب الرمز المكوّن من 6 أرقام.",
    AccountErrorCode.WRONG_CODE: "الرمز غير صحيح. راجع الرسالة وحاول مرة أخرى.",
    AccountErrorCode.CODE_EXPIRED: "انتهت صلاحية الرمز. اطلب رمزاً جديداً.",
    AccountErrorCode.CODE_RECENTLY_SENT: "أرسلنا رمزاً قبل لحظات. استخدمه، أو انتظر دقيقة.",
    AccountErrorCode.TOO_MANY_ATTEMPTS: "محاولات كثيرة. انتظر دقيقة ثم اطلب رمزاً جديداً.",
    AccountErrorCode.TOO_MANY_CODE_REQUESTS: "طلبت رموزاً كثيرة. حاول لاحقاً.",
    AccountErrorCode.SMS_UNAVAILABLE: "تعذّر إرسال الرسالة الآن. حاول بعد قليل.",
}
