"""The wording of notice mail. Players' text goes into the body only, never into a header."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from app.mail.models import OutboxMail
from app.notices.schemas import Notice, NoticeKind

_DELIVERY_GRACE_PERIOD = timedelta(days=1)

_SUBJECT_AND_OPENING_BY_KIND = {
    NoticeKind.SESSION_CANCELLED: ("Session cancelled", "This session has been cancelled:"),
    NoticeKind.WAITING_LIST_PROMOTED: (
        "You're in: a place opened up",
        "You're off the waiting list and down as Going for:",
    ),
}


def compose_mail(
    notice: Notice, recipient: str, time_zone: str, notice_expires_at: datetime
) -> OutboxMail | None:
    """Return null for the kinds of notice that are not mailed."""
    if notice.kind not in _SUBJECT_AND_OPENING_BY_KIND or notice.starts_at is None:
        return None
    subject, opening = _SUBJECT_AND_OPENING_BY_KIND[notice.kind]
    start = notice.starts_at.astimezone(ZoneInfo(time_zone))
    lines = [
        opening,
        "",
        notice.subject,
        notice.team_name,
        f"{start:%A} {start.day} {start:%B %Y, %H:%M} ({time_zone})",
    ]
    if notice.occurrence_count > 1:
        lines += ["", "The following weeks are cancelled too."]
    return OutboxMail(
        recipient=recipient,
        subject=subject,
        body="\n".join([*lines, "", "Open Mezzala to see your team's schedule.", ""]),
        next_attempt_at=notice.created_at,
        expires_at=notice_expires_at + _DELIVERY_GRACE_PERIOD,
    )
