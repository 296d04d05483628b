"""Runs the canned model server alone, on loopback."""

import argparse

import uvicorn

from dev.canned_server.app import CannedServer

parser = argparse.ArgumentParser(prog="python -m dev.canned_server", description=__doc__)
parser.add_argument("--port", type=int, default=8090)
uvicorn.run(CannedServer().app, host="127.0.0.1", port=parser.parse_args().port, access_log=False)
