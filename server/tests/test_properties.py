from datetime import timedelta
from uuid import UUID

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.scoreboards.grouping import SharedMatch, are_linked, find_groups
from tests.support.clock import START_TIME
from tests.support.random_actions import RandomActions
from tests.support.recomputation import assert_matches_recomputation, find_components


@pytest.mark.parametrize("seed", range(3))
async def test_scoreboards_and_rankings_equal_a_recomputation(harness, seed):
    actions = RandomActions(seed)
    await actions.set_up(harness, player_count=5)
    row_counts = []

    for _ in range(12):
        for _ in range(12):
            await actions.run_action()
            if actions.random.random() < 0.03:
                harness.clock.advance_time(hours=actions.random.choice([6, 18, 30]))
        row_counts.append(await assert_matches_recomputation(harness, actions.players))

    assert all(map(any, zip(*row_counts, strict=True))), "the run must produce rows of every kind"


@settings(derandomize=True, database=None, deadline=None, max_examples=200)
@given(
    st.lists(
        st.tuples(st.integers(0, 1), st.integers(0, 3), st.integers(0, 80), st.integers(1, 60)),
        max_size=25,
    )
)
def test_groups_are_the_connected_components_in_any_order(rows):
    matches = [
        SharedMatch(
            team_id=UUID(int=team),
            owner_id=UUID(int=owner),
            match_id=UUID(int=index),
            started_at=START_TIME + timedelta(minutes=start),
            ended_at=START_TIME + timedelta(minutes=start + length),
            duration_sec=length * 60,
            energy_score=None,
        )
        for index, (team, owner, start, length) in enumerate(rows)
    ]

    expected = find_components(matches, are_linked)

    assert sorted(map(sorted, find_groups(matches))) == sorted(map(sorted, expected))
