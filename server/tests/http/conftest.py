import pytest


@pytest.fixture
async def resource_ids(school, child_id, card, mother, guardian):
    """One resource of `school` and `mother` for each path parameter."""
    await school.post_top_up(child_id, 100_000)
    return {
        "card_id": card["id"],
        "child_id": child_id,
        "event_id": (await school.post_scan())["eventId"],
        "guardian_id": guardian["id"],
        "item_id": (await mother.list_inbox_items())[0]["id"],
        "purchase_id": (await school.post_purchase(100))["id"],
        "request_id": (await mother.post_request(child_id))["id"],
        "session_id": mother.session_id,
    }
