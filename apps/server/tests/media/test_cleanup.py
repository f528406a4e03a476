from datetime import timedelta


def test_unsent_upload_is_deleted_after_a_day(upload_sample_file, clock, worker, list_stored_files):
    upload_sample_file("photo.jpg")

    clock.shift(timedelta(hours=25))
    worker.run_periodic_jobs()

    assert list_stored_files() == []


def test_recent_upload_is_kept(agent_api, upload_sample_file, clock, worker):
    media = upload_sample_file("photo.jpg")

    clock.shift(timedelta(hours=23))
    worker.run_periodic_jobs()

    assert agent_api.get(f"/media/{media['id']}").status_code == 200


def test_sent_upload_is_kept(agent_api, human_conversation_id, upload_sample_file, clock, worker):
    media = upload_sample_file("photo.jpg")
    agent_api.send_message(human_conversation_id, "", type="image", media_id=media["id"])

    clock.shift(timedelta(hours=25))
    worker.run_periodic_jobs()

    assert agent_api.get(f"/media/{media['id']}").status_code == 200
