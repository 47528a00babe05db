from alembic import context

from purrtide_server.database.base import Base
from purrtide_server.database.prepare import open_connection
from purrtide_server.devices.models import Device
from purrtide_server.groups.models import Group
from purrtide_server.link_codes.models import LinkCode
from purrtide_server.rate_limits.models import RateLimitWindow
from purrtide_server.records.models import Record
from purrtide_server.settings import DatabaseSettings
from purrtide_server.statistics.models import DailyTotal

# Importing a model registers its table in Base.metadata.
__all__ = ["DailyTotal", "Device", "Group", "LinkCode", "RateLimitWindow", "Record"]

url = context.config.attributes.get("url") or DatabaseSettings().sqlalchemy_url

with open_connection(url) as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
