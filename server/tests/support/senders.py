import pytest

from otide.domain.authentication.senders import CodeDeliveryError
from tests.support.clients import MOTHER_PHONE


async def capture_delivery_error(sender, recipient=MOTHER_PHONE):
    with pytest.raises(CodeDeliveryError) as raised:
        await sender.send_code(recipient=recipient, code="048213")
    return raised.value
