"""Generates the closed conversations that fill Reports, from `history.toml`."""

from datetime import datetime, timedelta
from itertools import product
from random import Random

from pydantic import BaseModel

from dev.server.seed.scripts import MemberLogin, Script, Step, read_data_file

RANDOM_SEED = 1
DAY_COUNT = 30
PERIOD_COUNTS_BY_WEEKDAY = [14, 15, 14, 18, 17, 10, 7]
FIRST_HOUR, LAST_HOUR = 8, 16
# The scripts of `conversations.toml` fill the top of the inbox.
MIN_AGE = timedelta(hours=4)
CUSTOMER_COUNT = 300
WHATSAPP_SHARE = 0.7
# Ofcom reserves the 1,000 numbers with this prefix for fiction.
PHONE_PREFIX = "+441174960"
WEIGHTS_BY_LOGIN: dict[MemberLogin, int] = {"agent2": 4, "agent": 3, "admin": 2}
MEDIAN_REPLY_MINUTES_BY_LOGIN = {"agent2": 2, "agent": 3.5, "admin": 5}


class Topic(BaseModel, extra="forbid"):
    weight: int
    is_handed_off: bool = False
    questions: list[str]
    answer: str


class HistoryVocabulary(BaseModel, extra="forbid"):
    first_names: list[str]
    last_names: list[str]
    acknowledgements: list[str]
    topics: list[Topic]


def generate_history(now: datetime) -> list[Script]:
    vocabulary = HistoryVocabulary(**read_data_file("history.toml"))
    random = Random(RANDOM_SEED)
    names = list(product(vocabulary.first_names, vocabulary.last_names))
    scripts = [
        Script(
            name=" ".join(name),
            phone=f"{PHONE_PREFIX}{index:03}" if random.random() < WHATSAPP_SHARE else None,
        )
        for index, name in enumerate(random.sample(names, CUSTOMER_COUNT))
    ]
    today_start = now.replace(hour=0, minute=0, second=0, microsecond=0)
    for age_days in reversed(range(DAY_COUNT)):
        day_start = today_start - timedelta(days=age_days)
        period_count = PERIOD_COUNTS_BY_WEEKDAY[day_start.weekday()] + random.randint(-2, 2)
        for script in random.sample(scripts, period_count):
            age = now - day_start - timedelta(hours=random.uniform(FIRST_HOUR, LAST_HOUR))
            if age >= MIN_AGE:
                script.steps += generate_period_steps(random, vocabulary, age)
    return [script for script in scripts if script.steps]


def generate_period_steps(
    random: Random, vocabulary: HistoryVocabulary, age: timedelta
) -> list[Step]:
    [topic] = random.choices(vocabulary.topics, [topic.weight for topic in vocabulary.topics])
    [login] = random.choices(list(WEIGHTS_BY_LOGIN), list(WEIGHTS_BY_LOGIN.values()))
    question = Step(age=age, actor="customer", text=random.choice(topic.questions))
    closing = Step(age=age - timedelta(minutes=random.uniform(15, 70)), actor=login, action="close")
    if not topic.is_handed_off:
        return [question, Step(age=age, actor="bot", text=topic.answer), closing]

    reply_minutes = MEDIAN_REPLY_MINUTES_BY_LOGIN[login] * random.uniform(0.4, 1.6)
    reply_age = age - timedelta(minutes=reply_minutes)
    acknowledgement = random.choice(vocabulary.acknowledgements)
    return [
        question,
        Step(age=age, actor="bot", action="hand_off"),
        Step(age=reply_age, actor=login, action="take_over"),
        Step(age=reply_age, actor=login, text=topic.answer),
        Step(age=reply_age - timedelta(minutes=3), actor="customer", text=acknowledgement),
        closing,
    ]
