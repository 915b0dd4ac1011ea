"""The application under test, on real PostgreSQL, with a fake clock and an in-memory mailbox."""

from contextlib import asynccontextmanager, contextmanager
from ipaddress import ip_address
from itertools import count
from typing import NamedTuple

import asyncpg
from sqlalchemy import event

from app.accounts.schemas import Gender
from app.accounts.service import get_or_create_account
from app.auth.sessions import start_session
from app.config import Settings
from app.factory import create_app
from app.mail.mailer import MailDeliveryError
from app.models import metadata
from dev.identity_provider import LocalIdentityProvider
from dev.mailbox import Mailbox
from tests.support.client import Client, parse_success
from tests.support.clock import START_TIME, FakeClock

# Addresses from the benchmarking range, used only as labels of in-process requests.
_FIRST_CLIENT_ADDRESS = ip_address("198.18.0.1")


class SwitchableMailbox(Mailbox):
    is_down = False

    async def send_mail(self, mail):
        if self.is_down:
            raise MailDeliveryError("ConnectionRefusedError")
        await super().send_mail(mail)


class Squad(NamedTuple):
    team: dict
    creator: Client
    players: list[Client]


def create_settings(database_url):
    return Settings(
        database_url=database_url,
        secret_key="a-key-for-tests-only-0123456789abcdef",
        run_periodic_jobs=False,
    )


class Harness:
    def __init__(self, database_url):
        self.database_url = database_url
        self.settings = create_settings(database_url)
        self.clock = FakeClock()
        self.mailbox = SwitchableMailbox(self.clock)
        self.identity_provider = LocalIdentityProvider(self.clock)
        self.app = self.create_app()
        self.resources = self.app.state.resources
        self._client_numbers = count()

    def create_app(self, *, settings=None, mailer=None, verifier=None):
        """Another worker. It shares only the database and the clock with the first one."""
        return create_app(
            settings or self.settings,
            mailer or self.mailbox,
            verifier or self.identity_provider.create_verifier(),
            self.clock,
        )

    @asynccontextmanager
    async def run_app(self, **overrides):
        app = self.create_app(**overrides)
        async with app.router.lifespan_context(app):
            yield app

    async def reset_state(self):
        self.clock.now = START_TIME
        self.mailbox.messages.clear()
        self.mailbox.is_down = False
        async with self.resources.session_factory.begin() as database:
            for table in reversed(metadata.sorted_tables):
                await database.exec(table.delete())

    def create_client(self, *, app=None, address=None):
        """Each client has an address of its own unless one is given."""
        address = address or str(_FIRST_CLIENT_ADDRESS + next(self._client_numbers))
        return Client(app or self.app, address)

    async def create_player(self, name="Sam", *, email=None, address=None):
        """A signed-in client. Repeating `email` gives a second device of the same account."""
        client = self.create_client(address=address)
        client.email = email or f"player{next(self._client_numbers)}@example.com"
        async with self.resources.session_factory.begin() as database:
            account = await get_or_create_account(database, client.email, self.clock())
            if name is not None:
                account.display_name, account.gender = name, Gender.MALE
            client.token = (
                await start_session(database, self.settings, account, self.clock())
            ).token
        client.id = str(account.id)
        return client

    async def create_squad(self, player_count=1, name="Rovers"):
        """A team with its creator and `player_count` players, who join a second apart."""
        creator = await self.create_player("Creator")
        team = await creator.create_team(name)
        players = []
        for index in range(player_count):
            self.clock.advance_time(seconds=1)
            players.append(await self.create_player(f"Player {index}"))
            await players[-1].join_team(team)
        return Squad(team, creator, players)

    async def deliver_mail(self):
        await self.resources.outbox_dispatcher.send_due_mail()
        return self.mailbox.messages

    async def request_code(self, email):
        await self.create_client().call("POST", "/auth/email/request", {"email": email})
        return (await self.deliver_mail())[-1].code

    async def send_code(self, email, code, *, address=None):
        body = {"email": email, "code": code}
        return await self.create_client(address=address).send("POST", "/auth/email/verify", body)

    async def sign_in_by_email(self, email):
        return parse_success(await self.send_code(email, await self.request_code(email)))

    @asynccontextmanager
    async def open_connection(self):
        connection = await asyncpg.connect(self.database_url)
        try:
            yield connection
        finally:
            await connection.close()

    async def fetch_rows(self, query, *arguments):
        async with self.open_connection() as connection:
            return await connection.fetch(query, *arguments)

    async def dump_tables(self):
        """Every row of every table, as text."""
        async with self.open_connection() as connection:
            return {
                name: sorted(
                    row[0] for row in await connection.fetch(f"SELECT t::text FROM {name} t")
                )
                for name in metadata.tables
            }

    @contextmanager
    def record_statements(self):
        """Collect (statement, parameters) of everything that the application executes."""
        engine = self.resources.session_factory.kw["bind"].sync_engine
        statements = []

        def record_statement(_connection, _cursor, statement, parameters, _context, _is_many):
            statements.append((statement, parameters))

        event.listen(engine, "before_cursor_execute", record_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", record_statement)
