from datetime import timedelta

import structlog
from celery import shared_task
from sqlalchemy import or_, select

from coldre.billing.models import Purchase
from coldre.billing.service import recheck_purchase
from coldre.billing.verifier import StoreUnavailableError
from coldre.clock import get_current_time
from coldre.extensions import db

logger = structlog.get_logger()

RECHECK_INTERVAL = timedelta(days=1)
# Both stores retry a failed renewal for up to 60 days.
RENEWAL_RETRY_PERIOD = timedelta(days=60)


@shared_task
def recheck_purchases() -> None:
    """Recheck each purchase daily, and on every run within a day of its expiry."""
    now = get_current_time()
    purchases = db.session.scalars(
        select(Purchase).where(
            ~Purchase.is_replaced,
            Purchase.expires_at > now - RENEWAL_RETRY_PERIOD,
            or_(
                Purchase.checked_at < now - RECHECK_INTERVAL,
                Purchase.expires_at.between(now - RECHECK_INTERVAL, now + RECHECK_INTERVAL),
            ),
        )
    ).all()
    for purchase in purchases:
        try:
            recheck_purchase(purchase)
        except StoreUnavailableError as error:
            logger.warning("purchase_recheck_failed", store=purchase.store, exc_info=error)
