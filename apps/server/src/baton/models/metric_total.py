from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base


class MetricTotal(Base):
    """A running total. It is in the database so that one scrape covers every process."""

    __tablename__ = "metric_total"

    name: Mapped[str] = mapped_column(primary_key=True)
    label: Mapped[str] = mapped_column(primary_key=True)
    observation_count: Mapped[int] = mapped_column(BigInteger)
    value_sum: Mapped[float]
