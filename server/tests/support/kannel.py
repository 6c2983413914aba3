"""Runs Kannel on loopback. It needs Debian's packages kannel and kannel-extras."""

import re
import subprocess
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import unquote_to_bytes

import psutil

from benchmarks.ports import find_free_ports
from tests.support.sockets import wait_until
from vanward.messaging.kannel import KannelSmsGateway

CONFIG_TEMPLATE = Path(__file__).with_name("kannel.conf").read_text()
BEARERBOX = "/usr/sbin/bearerbox"
SMSBOX = "/usr/sbin/smsbox"
FAKE_SMSC = "/usr/lib/kannel/test/fakesmsc"
PORT_NAMES = ("admin_port", "smsbox_port", "smsc_port", "sendsms_port", "api_port")
SENDER = "+12125550100"
# fakesmsc logs each part as <sender receiver [udh HEADER] text|data|ucs-2 CONTENT>.
PART_PATTERN = re.compile(r"Got message \d+: <\S+ (\S+) (?:udh (\S+) )?(\S+) (.*)>$", re.MULTILINE)


def decode_part(kind, content):
    if kind == "text":
        return content
    data = unquote_to_bytes(content.replace("+", " "))
    return data.decode("utf-16-be" if kind == "ucs-2" or b"\0" in data else "utf-8")


def list_listening_ports(process):
    connections = psutil.Process(process.pid).net_connections()
    return {item.laddr.port for item in connections if item.status == psutil.CONN_LISTEN}


class Kannel:
    def __init__(self, directory):
        self.directory = directory
        self.ports = dict(zip(PORT_NAMES, find_free_ports(len(PORT_NAMES)), strict=True))
        self.config_path = directory / "kannel.conf"
        self.config_path.write_text(CONFIG_TEMPLATE.format(**self.ports))

    @contextmanager
    def run_program(self, path, arguments, ready_text, port_names):
        log_path = self.directory / f"{Path(path).name}.log"
        with (
            log_path.open("w") as log,
            subprocess.Popen(
                [path, *arguments], stdin=subprocess.PIPE, stdout=log, stderr=log, text=True
            ) as process,
        ):
            try:
                wait_until(lambda: ready_text in log_path.read_text())
                # Kannel opens its ports in threads, which can lag behind the log.
                ports = {self.ports[name] for name in port_names}
                wait_until(lambda: ports <= list_listening_ports(process))
                yield process
            finally:
                process.kill()

    @contextmanager
    def run(self):
        smsc_arguments = ["-H", "127.0.0.1", "-r", str(self.ports["smsc_port"])]
        config = [self.config_path]
        with (
            self.run_program(BEARERBOX, config, "Start-up done", ["smsbox_port", "smsc_port"]),
            self.run_program(SMSBOX, config, "Connected to bearerbox", ["sendsms_port"]),
            self.run_program(FAKE_SMSC, smsc_arguments, "interactive mode", []) as smsc,
        ):
            self.smsc_input = smsc.stdin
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
