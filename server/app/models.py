"""Imports every table model, so that `metadata` describes the whole schema."""

import app.accounts.models
import app.auth.models
import app.feed.models
import app.mail.models
import app.matches.models
import app.notices.models
import app.rankings.models
import app.rate_limits.models
import app.schedule.models
import app.scoreboards.models
import app.teams.models  # noqa: F401
from app.database import TableModel

metadata = TableModel.metadata
