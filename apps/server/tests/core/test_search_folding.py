import pytest

from baton.core.text import fold_search_text


@pytest.mark.parametrize(
    ("stored_text", "typed_text"),
    [
        ("José", "JOSE"),
        ("Łukasz Wałęsa", "lukasz walesa"),
        ("Søren Ærø", "soren aero"),
        ("Straße", "STRASSE"),
        ("Đặng", "dang"),
        ("İpek Yıldız", "ipek yildiz"),
        ("ΟΔΌΣ", "οδος"),
        ("Ёлка", "елка"),
        ("أَحْمَـــد", "احمد"),
        ("فاطمة", "فاطمه"),
        ("علی", "علي"),
        ("שָׁלוֹם", "שלום"),
        ("٠١٤٣", "0143"),
        ("O’Brien", "o'brien"),
        ("“large”", '"large"'),
        ("9–5", "9-5"),
        ("ＡＢＣ", "abc"),
        ("ｶﾞｽ", "ガス"),
        ("soft\u00adware", "software"),
        ("two\u00a0\n words", "two words"),
        ("❤\ufe0f", "❤"),
    ],
)
def test_variants_fold_to_same_text(stored_text, typed_text):
    assert fold_search_text(stored_text) == fold_search_text(typed_text)


@pytest.mark.parametrize(
    ("first_word", "second_word"), [("कुल", "कल"), ("ガス", "カス"), ("ดี", "ดู")]
)
def test_marks_that_distinguish_words_are_kept(first_word, second_word):
    assert fold_search_text(first_word) != fold_search_text(second_word)
