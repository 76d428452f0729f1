from email.message import EmailMessage


class ConsoleMailer:
    async def send_message(self, message: EmailMessage) -> None:
        print(f"Mail to {message['To']}: {' '.join(message.get_content().split())}", flush=True)
