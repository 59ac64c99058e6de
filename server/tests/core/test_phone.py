import pytest

from otide.core.phone import normalize_phone


@pytest.mark.parametrize(
    "text",
    [
        "0803 555 0142",
        "8035550142",
        "0803-555-0142",
        "+234 (0) 803 555 0142",
        "2348035550142",
        "002348035550142",
        "0092348035550142",
        "\u202a+234\u00a0803\u00a0555\u00a00142\u202c",
    ],
)
def test_common_spellings_become_e164(text):
    assert normalize_phone(text) == "+2348035550142"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "0803555014",
        "02012345678",
        "+14155550142",
        "2.34803E+12",
        "803555014.0",
        "08035550142/08055550119",
        "080355501\u0664\u0662",
    ],
)
def test_anything_but_one_nigerian_mobile_number_is_rejected(text):
    with pytest.raises(ValueError, match="Nigerian mobile number"):
        normalize_phone(text)
