"""The wording of notice mail. Players' text goes into the body only, never into a header."""

from datetime import datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from app.mail.models import OutboxMail
from app.notices.schemas import Notice, NoticeKind

_DELIVERY_GRACE_PERIOD = timedelta(days=1)


class _Template(NamedTuple):
    subject: str
    opening: str
    # Added when the notice covers several occurrences.
    series_note: str = ""


# The kinds that change whether, when or where a player attends. A closed app cannot show them.
_TEMPLATE_BY_KIND = {
    NoticeKind.SESSION_CANCELLED: _Template(
        "Session cancelled",
        "This session has been cancelled:",
        "The following weeks are cancelled too.",
    ),
    NoticeKind.SESSION_RESCHEDULED: _Template(
        "Session moved",
        "This session has a new time or place:",
        "The following weeks have moved too.",
    ),
    NoticeKind.WAITING_LIST_PROMOTED: _Template(
        "You're in: a place opened up", "You're off the waiting list and down as Going for:"
    ),
    NoticeKind.WAITING_LIST_DEMOTED: _Template(
        "You're on the waiting list", "There are fewer places now, so you're waiting for one at:"
    ),
}


def compose_mail(
    notice: Notice,
    recipient: str,
    time_zone: str,
    location: str | None,
    notice_expires_at: datetime,
) -> OutboxMail | None:
    """Return null for the kinds of notice that are not mailed."""
    template = _TEMPLATE_BY_KIND.get(notice.kind)
    if template is None or notice.starts_at is None:
        return None
    start = notice.starts_at.astimezone(ZoneInfo(time_zone))
    lines = [
        template.opening,
        "",
        notice.subject,
        notice.team_name,
        f"{start:%A} {start.day} {start:%B %Y, %H:%M} ({time_zone})",
    ]
    if location is not None:
        lines.append(location)
    if notice.occurrence_count > 1:
        lines += ["", template.series_note]
    return OutboxMail(
        recipient=recipient,
        subject=template.subject,
        body="\n".join([*lines, "", "Open Mezzala to see your team's schedule.", ""]),
        next_attempt_at=notice.created_at,
        expires_at=notice_expires_at + _DELIVERY_GRACE_PERIOD,
    )
