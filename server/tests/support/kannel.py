"""Runs Kannel on loopback. It needs Debian's packages kannel and kannel-extras."""

import re
import subprocess
from contextlib import ExitStack, contextmanager
from pathlib import Path
from urllib.parse import unquote_to_bytes

from benchmarks.ports import find_free_port
from tests.support.sockets import wait_until
from vanward.messaging.kannel import KannelSmsGateway

CONFIG_TEMPLATE = Path(__file__).with_name("kannel.conf").read_text()
PORT_NAMES = ("admin_port", "smsbox_port", "smsc_port", "sendsms_port", "api_port")
SENDER = "+12125550100"
# fakesmsc logs each part as <sender receiver [udh HEADER] text|data|ucs-2 CONTENT>.
PART_PATTERN = re.compile(r"Got message \d+: <\S+ (\S+) (?:udh (\S+) )?(\S+) (.*)>$", re.MULTILINE)


def decode_part(kind, content):
    if kind == "text":
        return content
    data = unquote_to_bytes(content.replace("+", " "))
    return data.decode("utf-16-be" if kind == "ucs-2" or b"\0" in data else "utf-8")


class Kannel:
    def __init__(self, directory):
        self.directory = directory
        self.ports = {name: find_free_port() for name in PORT_NAMES}
        self.config_path = directory / "kannel.conf"
        self.config_path.write_text(CONFIG_TEMPLATE.format(**self.ports))

    @contextmanager
    def run_program(self, path, arguments, ready_text):
        log_path = self.directory / f"{Path(path).name}.log"
        with (
            log_path.open("w") as log,
            subprocess.Popen(
                [path, *arguments], stdin=subprocess.PIPE, stdout=log, stderr=log, text=True
            ) as process,
        ):
            try:
                wait_until(lambda: ready_text in log_path.read_text())
                yield process
            finally:
                process.kill()

    @contextmanager
    def run(self):
        smsc_arguments = ["-H", "127.0.0.1", "-r", str(self.ports["smsc_port"])]
        with ExitStack() as stack:
            for path, arguments, ready_text in (
                ("/usr/sbin/bearerbox", [self.config_path], "Start-up done"),
                ("/usr/sbin/smsbox", [self.config_path], "Connected to bearerbox"),
                ("/usr/lib/kannel/test/fakesmsc", smsc_arguments, "interactive mode"),
            ):
                process = stack.enter_context(self.run_program(path, arguments, ready_text))
            self.smsc_input = process.stdin
            yield self

    def create_gateway(self, password="test", port=None):
        url = f"http://127.0.0.1:{port or self.ports['sendsms_port']}/cgi-bin/sendsms"
        return KannelSmsGateway(url, "vanward", password, SENDER)

    def read_text(self, phone_e164):
        """Return the parts that the SMSC has received for `phone_e164`, joined."""
        parts = PART_PATTERN.findall((self.directory / "fakesmsc.log").read_text())
        return "".join(
            decode_part(kind, content)
            for receiver, _, kind, content in sorted(parts)
            if receiver == phone_e164
        )

    def send_reply(self, phone_e164, text):
        print(f"{phone_e164} {SENDER} text {text}", file=self.smsc_input, flush=True)
