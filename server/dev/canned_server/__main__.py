"""Runs the canned model server alone, on loopback."""

import argparse

import uvicorn

from dev.canned_server.app import CannedServer

parser = argparse.ArgumentParser(prog="python -m dev.canned_server", description=__doc__)
parser.add_argument("--port", type=int, default=8090)
port = parser.parse_args().port
uvicorn.run(CannedServer().create_app(), host="127.0.0.1", port=port, access_log=False)
