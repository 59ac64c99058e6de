import asyncio

from otide.domain.notifications.senders import PushOutcome
from otide.jobs.worker import run_worker
from tests.support.clients import FATHER_PHONE, build_parent, build_student
from tests.support.servers import wait_until


async def test_inbox_fills_while_the_gateway_fails(school, mother, push_sender, deliver_pushes):
    push_sender.outcome = PushOutcome.RETRYABLE_FAILURE

    await school.post_announcement()

    assert await deliver_pushes() == []
    assert await mother.list_inbox_titles() == ["Sports day"]


async def test_delivery_resumes_with_the_same_id(school, clock, push_sender, deliver_pushes):
    push_sender.outcome = PushOutcome.RETRYABLE_FAILURE
    await school.post_scan()
    await deliver_pushes()
    push_sender.outcome = PushOutcome.ACCEPTED
    clock.advance(seconds=2)

    [push] = await deliver_pushes()

    assert push.alert_id == push_sender.attempted[0].alert_id


async def test_retry_delay_doubles(school, clock, push_sender, deliver_pushes):
    push_sender.outcome = PushOutcome.RETRYABLE_FAILURE
    await school.post_scan()

    attempt_counts = []
    for _second in range(7):
        await deliver_pushes()
        attempt_counts.append(len(push_sender.attempted))
        clock.advance(seconds=1)

    assert attempt_counts == [1, 1, 2, 2, 2, 2, 3]


async def test_permanent_failure_is_not_retried(school, clock, push_sender, deliver_pushes):
    push_sender.outcome = PushOutcome.PERMANENT_FAILURE
    await school.post_scan()
    await deliver_pushes()
    clock.advance(minutes=10)

    await deliver_pushes()

    assert len(push_sender.attempted) == 1


async def test_expired_push_is_not_sent(school, clock, deliver_pushes):
    await school.post_scan()
    clock.advance(hours=12)

    assert await deliver_pushes() == []


async def test_invalid_token_gets_no_further_push(school, push_sender, deliver_pushes):
    push_sender.outcome = PushOutcome.INVALID_TOKEN
    await school.post_scan()
    await deliver_pushes()

    await school.post_scan(type="departure")
    await deliver_pushes()

    assert len(push_sender.attempted) == 1


async def test_queued_push_is_dropped_after_revocation(school, mother, sign_in, deliver_pushes):
    await school.post_scan()

    await (await sign_in()).delete(f"/sessions/{mother.session_id}")

    assert await deliver_pushes() == []


async def test_queued_pushes_are_dropped_when_the_number_is_removed(school, deliver_pushes):
    await school.post_scan()
    await school.post_announcement()

    await school.put_student(parents=[build_parent(FATHER_PHONE)])

    assert await deliver_pushes() == []


async def test_token_registered_by_a_second_session_leaves_the_first(
    school, unrelated_parent, deliver_pushes
):
    await unrelated_parent.register_push_token("mother-token")

    await school.post_scan()

    assert await deliver_pushes() == []


async def test_concurrent_workers_send_each_push_once(school, push_sender, deliver_pushes):
    numbers = [f"S{index}" for index in range(250)]
    await school.put_students([build_student(studentNumber=number) for number in numbers])
    await school.post_scans([school.build_scan(studentNumber=number) for number in numbers])

    await asyncio.gather(*(deliver_pushes() for _ in range(4)))

    alert_ids = [push.alert_id for push in push_sender.delivered]
    assert len(alert_ids) == len(set(alert_ids)) == 250


async def test_running_worker_delivers_a_new_alert(
    database_url, school, mother, push_sender, clock
):
    await mother.register_push_token("mother-token")
    async with asyncio.TaskGroup() as tasks:
        worker = tasks.create_task(
            run_worker(database_url=database_url, sender=push_sender, clock=clock)
        )

        await school.post_scan()
        [push] = await wait_until(lambda: push_sender.delivered)
        worker.cancel()

    assert push.push_token == "mother-token"
