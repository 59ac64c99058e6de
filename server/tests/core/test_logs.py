import json

from otide.core.logs import render_masked_json


def test_phone_number_quoted_in_an_error_is_masked():
    line = render_masked_json(None, "error", {"exception": "Key (phone)=(+2348035550142) exists"})

    assert json.loads(line) == {"exception": "Key (phone)=(+234******0142) exists"}
