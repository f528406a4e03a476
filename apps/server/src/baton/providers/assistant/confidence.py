from dataclasses import dataclass
from math import exp, log


@dataclass(frozen=True)
class MatchFeatures:
    similarity: float
    second_similarity: float
    # Sums over what the question shares with the entry. They grow when phrasings repeat it.
    term_evidence: float
    bigram_evidence: float
    phrasing_count: int
    # The largest weight of an entry's term that the question lacks.
    missing_term_weight: float
    # The largest weight, in another entry, of a question's term that this entry lacks.
    competing_term_weight: float


def estimate_confidence(features: MatchFeatures) -> float:
    """Estimate the probability that the match is correct, by logistic regression.

    docs/assistant.md names the data that the coefficients were fitted to.
    """
    log_odds = (
        -1.24
        + 6.38 * features.similarity
        - 3.59 * features.second_similarity
        + 1.10 * log(0.3 + features.term_evidence)
        + 1.10 * log(1 + features.bigram_evidence)
        - 0.64 * log(features.phrasing_count)
        - 0.94 * features.missing_term_weight
        - 1.02 * features.competing_term_weight
    )
    return 1 / (1 + exp(-log_odds))
