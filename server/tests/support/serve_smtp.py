"""`python -m tests.support.serve_smtp PORT CERTIFICATE_PATH` prints each mail as a line of JSON."""

import json
import sys
import time
from pathlib import Path

from tests.support.smtp_server import run_smtp_server, write_certificate


def main():
    port, certificate_path = int(sys.argv[1]), Path(sys.argv[2])
    if not certificate_path.exists():
        write_certificate(certificate_path)
    with run_smtp_server(certificate_path, "starttls", port) as server:
        while True:
            while server.messages:
                message = server.messages.pop(0)
                mail = {"to": message["To"], "subject": message["Subject"]}
                sys.stdout.write(json.dumps(mail) + "\n")
                sys.stdout.flush()
            time.sleep(0.01)


if __name__ == "__main__":
    main()
