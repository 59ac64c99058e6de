import pytest

from tests.support.clients import MOTHER_PHONE, UNKNOWN_PHONE, build_parent, read_error

EMAIL = "chioma@example.com"


@pytest.fixture(autouse=True)
async def student_with_email(school):
    await school.put_student(parents=[build_parent(email=EMAIL)])


async def list_channels(client, phone=MOTHER_PHONE):
    return (await client.post_json("/auth/channels", phone=phone))["channels"]


async def test_unknown_number_gets_the_phone_channels(client):
    assert await list_channels(client, UNKNOWN_PHONE) == ["whatsapp", "sms"]


async def test_email_is_offered_when_the_schools_agree_ignoring_case(client, other_school):
    await other_school.put_student(parents=[build_parent(email=EMAIL.upper())])

    assert await list_channels(client) == ["whatsapp", "sms", "email"]


@pytest.mark.parametrize("other_email", [None, "someone.else@example.com"])
async def test_email_is_not_offered_without_agreement(client, other_school, other_email):
    await other_school.put_student(parents=[build_parent(email=other_email)])

    assert await list_channels(client) == ["whatsapp", "sms"]


async def test_email_code_is_refused_without_agreement(client, other_school):
    await other_school.put_student(parents=[build_parent(email="someone.else@example.com")])

    response = await client.post("/auth/code", json={"phone": MOTHER_PHONE, "channel": "email"})

    assert read_error(response) == (400, "channel_unavailable")


async def test_email_code_goes_to_the_address_on_record(client, code_senders):
    await client.post_json("/auth/code", phone=MOTHER_PHONE, channel="email")

    assert code_senders["email"].recipients == [EMAIL]


async def test_email_session_reads_the_children(sign_in):
    parent = await sign_in(channel="email")

    assert len(await parent.get_json("/children")) == 1


async def test_email_session_expires_when_the_schools_stop_agreeing(sign_in, other_school):
    parent = await sign_in(channel="email")

    await other_school.put_student(parents=[build_parent()])

    assert read_error(await parent.get("/children")) == (401, "session_expired")
