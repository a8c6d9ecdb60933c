from app.shared.mail import Mail


class Mailbox:
    """A Mailer that keeps the latest mail for each address in memory."""

    def __init__(self) -> None:
        self.latest_mail_by_address: dict[str, Mail] = {}

    async def send(self, mail: Mail) -> None:
        self.latest_mail_by_address[mail.to] = mail
