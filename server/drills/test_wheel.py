"""Needs Poetry, and a package index for the wheel's dependencies."""

import subprocess
import venv
import zipfile
from pathlib import Path, PurePosixPath

import pytest

from drills.workload import post_checkin

SERVER_DIRECTORY = Path(__file__).parents[1]
DEV_PATH_PREFIXES = ("benchmark", "dev", "drill", "fake", "seed", "stub", "test")


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    subprocess.run(
        ["poetry", "build", "--quiet", "--format=wheel", "--output", output_directory],
        cwd=SERVER_DIRECTORY,
        check=True,
    )
    [path] = output_directory.glob("*.whl")
    return path


def test_wheel_holds_no_dev_code(wheel_path, report):
    with zipfile.ZipFile(wheel_path) as wheel:
        file_names = wheel.namelist()

    report(f"{len(file_names)} files")
    path_parts = {part for name in file_names for part in PurePosixPath(name).parts}
    assert [part for part in path_parts if part.startswith(DEV_PATH_PREFIXES)] == []


def test_installed_wheel_serves_a_checkin(wheel_path, create_deployment, tmp_path):
    venv.create(tmp_path, with_pip=True)
    subprocess.run([tmp_path / "bin/pip", "install", "--quiet", wheel_path], check=True)
    deployment = create_deployment()
    deployment.executable = tmp_path / "bin/houselights"

    deployment.run_command("migrate")
    [event] = deployment.import_live_events(1)
    api = deployment.start_api()

    assert post_checkin(api.create_client(deployment.create_member(api)), event).status_code == 201
