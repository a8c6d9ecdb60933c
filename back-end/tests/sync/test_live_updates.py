import pytest
from websockets.exceptions import ConnectionClosed

from app.modules.sync import live
from dev.sample_records import build_day
from tests.support.device import connect_live_socket, receive_revision


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.recv(timeout=10)
    return closure.value.rcvd.code


def test_first_message_is_the_current_revision(device):
    with device.open_live_socket() as socket:
        assert socket.recv(timeout=10) == f'{{"revision":{device.since}}}'


def test_push_reaches_a_socket_on_another_worker(start_server, device):
    with start_server().create_device(device.email).open_live_socket() as socket:
        receive_revision(socket)

        device.push(days=[build_day()])

        assert receive_revision(socket) == device.since


def test_push_does_not_reach_the_socket_of_another_account(server, device):
    with device.open_live_socket() as socket:
        receive_revision(socket)

        server.create_device().push(days=[build_day()])
        device.push(days=[build_day()])

        assert receive_revision(socket) == device.since


def test_delete_all_data_sends_its_revision(device):
    with device.open_live_socket() as socket:
        receive_revision(socket)

        response = device.send_delete_data()

        assert receive_revision(socket) == response.json()["dataDeletedRevision"]


def test_account_deletion_closes_the_socket_with_4410(device, second_device):
    with device.open_live_socket() as socket:
        receive_revision(socket)

        second_device.send("DELETE", "/account")

        assert receive_close_code(socket) == 4410


def test_socket_of_a_revoked_session_closes_instead_of_sending(device, second_device):
    with device.open_live_socket() as socket:
        receive_revision(socket)
        device.send("POST", "/auth/sign-out")

        second_device.push(days=[build_day()])

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ['{"token":"invalid"}', '{"token":1}', "not json", b"\x00"])
def test_invalid_first_message_closes_the_socket_with_4401(server, message):
    with connect_live_socket(server) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_socket_without_a_first_message_closes_after_the_timeout(server, monkeypatch):
    monkeypatch.setattr(live, "AUTH_TIMEOUT_SECONDS", 0.01)

    with connect_live_socket(server) as socket:
        assert receive_close_code(socket) == 4401


def test_open_sockets_hold_no_pooled_connection(start_server):
    device = start_server(database_pool_size=1).create_device()

    with device.open_live_socket() as socket:
        receive_revision(socket)

        assert device.send_pull().status_code == 200
