"""The local SMTP server's mailbox, which keeps each recipient's newest sign-in code in Redis."""

import re
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from leadout.core.schemas import ApiModel
from leadout.core.services import Services

RETENTION_S = 3600
ANY_RECIPIENT = "*"


class ReceivedMail(ApiModel):
    to: str
    code: str


class Mailbox:
    def __init__(self, services: Services) -> None:
        self.redis = services.redis
        self.key_prefix = f"{services.settings.redis_key_prefix}dev:mail:"

    def find_newest_mail(self, recipient: str) -> ReceivedMail | None:
        content = self.redis.get(self.key_prefix + recipient.strip().lower())
        return ReceivedMail.model_validate_json(content) if content else None

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        """Receive a message. aiosmtpd defines this hook's name."""
        body = message_from_bytes(envelope.content, policy=policy.default).get_content()
        mail = ReceivedMail(to=envelope.rcpt_tos[0], code=re.findall(r"\d{6}", body)[0])
        for recipient in (mail.to, ANY_RECIPIENT):
            self.redis.set(self.key_prefix + recipient, mail.model_dump_json(), ex=RETENTION_S)
        print(f"Sign-in code for {mail.to}: {mail.code}", flush=True)
        return "250 OK"
