"""Decodes files in child processes, because pure-Python decoding would hold the API's GIL."""

import multiprocessing
import os
import signal
from collections.abc import Callable, Iterator
from concurrent.futures import BrokenExecutor, ProcessPoolExecutor
from contextlib import contextmanager
from functools import cache
from threading import Thread
from typing import TypeVar

from leadout.core.errors import UnavailableError
from leadout.rides.activity import Activity
from leadout.rides.files.reader import read_activity

DECODER_PROCESS_COUNT = 2

ResultT = TypeVar("ResultT")


@contextmanager
def run_decoder_pool() -> Iterator[None]:
    """Start the processes now, so that the first upload does not wait for their imports."""
    for _ in range(DECODER_PROCESS_COUNT):
        _get_pool().submit(os.getpid)
    try:
        yield
    finally:
        _get_pool().shutdown(cancel_futures=True)
        _get_pool.cache_clear()


def read_activity_in_pool(content: bytes) -> Activity:
    return decode_in_pool(read_activity, content)


def decode_in_pool(decode: Callable[[bytes], ResultT], content: bytes) -> ResultT:
    try:
        return _get_pool().submit(decode, content).result()
    except BrokenExecutor as error:
        _get_pool.cache_clear()
        raise UnavailableError("unavailable", "The import was interrupted. Try again.") from error


@cache
def _get_pool() -> ProcessPoolExecutor:
    # Forking is unsafe in a process that has threads.
    process_context = multiprocessing.get_context("spawn")
    return ProcessPoolExecutor(DECODER_PROCESS_COUNT, process_context, _bind_to_parent)


def _bind_to_parent() -> None:
    """Leave Ctrl-C to the parent, and exit if the parent is killed before the pool's shutdown."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    Thread(target=_exit_after_parent, daemon=True).start()


def _exit_after_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(0)
