import asyncio
import smtplib
import ssl
from contextlib import closing, suppress
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate

from app.config import SmtpSettings
from app.mail.mailer import Mail, MailDeliveryError

_TIMEOUT_SEC = 10


class SmtpMailer:
    """Sends plain-text mail with smtplib in a thread, always over verified TLS."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.ca_file)

    async def send_mail(self, mail: Mail) -> None:
        try:
            await asyncio.to_thread(self._transmit_mail, mail)
        except smtplib.SMTPRecipientsRefused as error:
            [(reply_code, _)] = error.recipients.values()
            raise MailDeliveryError(
                f"Recipient refused with code {reply_code}", is_permanent=reply_code >= 500
            ) from error
        except (OSError, ValueError) as error:
            raise MailDeliveryError(type(error).__name__) from error

    def _transmit_mail(self, mail: Mail) -> None:
        settings = self._settings
        with closing(self._open_connection()) as client:
            if settings.security == "starttls":
                client.starttls(context=self._tls_context)
            if settings.username is not None and settings.password is not None:
                client.login(settings.username, settings.password.get_secret_value())
            client.send_message(self._build_message(mail), settings.sender.email, [mail.recipient])
            # The mail is accepted at this point. A failure of QUIT must not cause a second copy.
            with suppress(OSError):
                client.quit()

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=_TIMEOUT_SEC, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=_TIMEOUT_SEC)

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = Address(self._settings.sender.name, addr_spec=self._settings.sender.email)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = f"<{mail.id}@{sender.domain}>"
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body, cte="quoted-printable")
        return message
