from multiprocessing import active_children

from leadout.rides.files.decoder_pool import DECODER_PROCESS_COUNT


def test_decoder_processes_stop_with_the_api(client):
    with client:
        client.get("/health")

    assert active_children() == []


def test_decoder_processes_start_with_the_api(client):
    with client:
        assert 1 <= len(active_children()) <= DECODER_PROCESS_COUNT
