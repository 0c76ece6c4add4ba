import shutil

from drills.postgres import run_postgres_program
from drills.verification import assert_writes_are_stored_once, describe_workload
from drills.workload import Workload, post_checkin


def test_backup_restores_to_a_working_service(deployment, create_deployment, tmp_path, report):
    original_api = deployment.start_api()
    workload = Workload(deployment, original_api)
    workload.run()
    dump_path = tmp_path / "houselights.dump"
    run_postgres_program("pg_dump", "--format=custom", "--file", dump_path, deployment.database_url)
    restored = create_deployment()
    shutil.copytree(deployment.media_directory, restored.media_directory)
    original_api.kill()
    shutil.rmtree(deployment.media_directory)

    run_postgres_program(
        "pg_restore", "--no-owner", "--exit-on-error", "--dbname", restored.database_url, dump_path
    )
    restored.run_command("migrate")
    api = restored.start_api()

    report(describe_workload(workload))
    assert_writes_are_stored_once(restored, api, workload)
    new_member_client = api.create_client(restored.create_member(api))
    assert post_checkin(new_member_client, workload.events[0]).status_code == 201
