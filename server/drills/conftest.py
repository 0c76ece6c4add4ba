"""Every server that a drill uses is started here, on a free loopback port."""

from tempfile import TemporaryDirectory

import pytest
from aiosmtpd.controller import Controller

from drills.deployment import Deployment, Mailbox
from drills.object_store import FakeObjectStore
from drills.polling import LOOPBACK_HOST, find_free_port
from drills.postgres import TemporaryCluster


@pytest.fixture(scope="session")
def cluster():
    # The cluster's user cannot enter pytest's temporary directory when the drills run as root.
    with TemporaryDirectory(prefix="houselights-drills-") as data_directory:
        cluster = TemporaryCluster(data_directory)
        cluster.start()
        yield cluster
        cluster.stop("immediate")


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Mailbox(), LOOPBACK_HOST, find_free_port(), server_hostname="localhost")
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def object_store():
    object_store = FakeObjectStore()
    object_store.start()
    object_store.create_bucket()
    yield object_store
    object_store.stop()


@pytest.fixture
def create_deployment(cluster, smtp_server, tmp_path_factory):
    """Return a function that creates a deployment with an empty database."""
    deployments = []

    def create():
        directory = tmp_path_factory.mktemp("deployment")
        deployments.append(
            Deployment(directory, cluster.create_database(), smtp_server.port, smtp_server.handler)
        )
        return deployments[-1]

    yield create
    for deployment in deployments:
        for api in deployment.api_processes:
            api.kill()


@pytest.fixture
def deployment(create_deployment):
    deployment = create_deployment()
    deployment.run_command("migrate")
    return deployment


@pytest.fixture
def report(request, capsys):
    """`report(text)` prints a drill's counts under its name."""

    def print_counts(text):
        with capsys.disabled():
            print(f"\n{request.node.name}: {text}")

    return print_counts
