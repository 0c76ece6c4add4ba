from dataclasses import dataclass

from houselights.accounts.models import Role

TEST_PASSWORD = "houselights"


@dataclass(frozen=True)
class DemoLogin:
    label: str
    email: str
    display_name: str
    role: Role = Role.MEMBER
    password: str = TEST_PASSWORD


VETERAN_LOGIN = DemoLogin("Member with ten years of shows", "sam@example.com", "Sam Rivera")
NEWCOMER_LOGIN = DemoLogin("New member", "alex@example.com", "Alex")
MODERATOR_LOGIN = DemoLogin("Moderator", "morgan@example.com", "Morgan", Role.MODERATOR)

TEST_LOGINS = [VETERAN_LOGIN, NEWCOMER_LOGIN, MODERATOR_LOGIN]
