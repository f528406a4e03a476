"""A multinomial logistic regression over the best candidates and "none of them".

docs/assistant.md names the data that the coefficients were fitted to.
"""

from dataclasses import asdict, dataclass
from math import exp


@dataclass(frozen=True)
class MatchFeatures:
    similarity: float
    # The highest similarity of any other entry.
    competing_similarity: float
    # The Dice coefficient of the question and the closest phrasing, with every term equal.
    phrasing_overlap: float
    # What the question shares with the entry. Both grow when several phrasings repeat it.
    log_term_evidence: float
    log_bigram_evidence: float
    # How unlikely a phrasing of the entry is to lack the terms that the question lacks.
    missing_term_surprisal: float
    log_extra_term_count: float
    # With few entries, a term that only this entry has can still be common in the business.
    log_entry_count: float
    small_index_dissimilarity: float
    log_phrasing_count: float
    is_passage: bool
    # The question names the subject of the entry, and has no content term that the entry lacks.
    is_rewording: bool


INTERCEPT = -4.81
COEFFICIENTS = {
    "similarity": 1.61,
    "competing_similarity": -2.0,
    "phrasing_overlap": 3.55,
    "log_term_evidence": 1.46,
    "log_bigram_evidence": 0.78,
    "missing_term_surprisal": -0.35,
    "log_extra_term_count": -0.27,
    "log_entry_count": 1.37,
    "small_index_dissimilarity": -3.36,
    "log_phrasing_count": -1.06,
    "is_passage": -1.24,
    "is_rewording": 1.09,
}


def estimate_confidences(candidate_features: list[MatchFeatures]) -> list[float]:
    """Return each candidate's probability of being the correct answer."""
    odds = [compute_odds(features) for features in candidate_features]
    return [candidate_odds / (1 + sum(odds)) for candidate_odds in odds]


def compute_odds(features: MatchFeatures) -> float:
    values = asdict(features)
    return exp(INTERCEPT + sum(COEFFICIENTS[name] * value for name, value in values.items()))
