from datetime import datetime

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, and_, cast, func, true

from trenchline.exports.models import Export


def is_in_period(timestamp: SQLColumnExpression[datetime], export: Export) -> ColumnElement[bool]:
    """The period consists of whole days in the requesting phone's time zone."""
    local_date = cast(func.timezone(export.time_zone, timestamp), Date)
    return and_(
        local_date >= export.period_start if export.period_start else true(),
        local_date <= export.period_end if export.period_end else true(),
    )
