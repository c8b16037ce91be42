from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from bashirni.accounts.models import User
from bashirni.ads.models import Ad
from bashirni.core.database import Base, CreationTime


class Favourite(Base):
    __tablename__ = "favourite"
    __table_args__ = (Index(None, "user_id", "created_at", "ad_id"),)

    ad_id: Mapped[int] = mapped_column(ForeignKey(Ad.id, ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[int] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # The ad's price when it was saved, from which the app shows a price drop.
    saved_price: Mapped[int]
    created_at: Mapped[CreationTime]
