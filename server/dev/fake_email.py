from email.message import EmailMessage


class FakeEmailSender:
    """Keeps messages in memory, oldest first."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def send_message(self, message: EmailMessage) -> None:
        self.messages.append(message)
