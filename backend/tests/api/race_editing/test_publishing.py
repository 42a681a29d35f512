async def test_limit_of_50_publishes_without_payment(draft_editor, clock):
    clock.advance_time(days=-1)
    await draft_editor.set_settings(athlete_limit=50)

    race = (await draft_editor.publish_race()).json()

    assert (race["status"], race["paid"]) == ("open", False)


async def test_limit_of_51_cannot_be_published_unpaid(draft_editor):
    await draft_editor.set_settings(athlete_limit=51)

    response = await draft_editor.publish_race()

    assert response.json()["code"] == "payment_required"
    assert (await draft_editor.get_race())["status"] == "draft"


async def test_limit_of_51_publishes_once_paid(create_editor):
    editor = await create_editor(published_at=None, athlete_limit=51, paid=True)

    race = (await editor.publish_race()).json()

    assert (race["status"], race["effectiveAthleteLimit"]) == ("running", 51)


async def test_raised_limit_of_a_published_race_has_no_effect_unpaid(editor):
    race = (await editor.set_settings(athlete_limit=120)).json()

    assert (race["athleteLimit"], race["effectiveAthleteLimit"]) == (120, 50)


async def test_limit_cannot_fall_below_the_registration_count(editor, create_registration):
    await create_registration(editor.race)
    await create_registration(editor.race)

    error = (await editor.set_settings(athlete_limit=1)).json()

    assert (error["code"], error["details"]) == ("limit_below_registrations", {"registrationCount": 2})


async def test_limit_may_equal_the_registration_count(editor, create_registration):
    await create_registration(editor.race)

    assert (await editor.set_settings(athlete_limit=1)).json()["athleteLimit"] == 1


async def test_race_can_be_unlisted(editor):
    await editor.set_settings(is_listed=False)

    assert (await editor.get_race())["isListed"] is False


async def test_draft_without_a_course_cannot_be_published(empty_draft_editor):
    assert (await empty_draft_editor.publish_race()).json()["code"] == "course_required"


async def test_draft_whose_window_is_over_cannot_be_published(draft_editor, clock):
    clock.advance_time(hours=2)

    assert (await draft_editor.publish_race()).json()["code"] == "window_in_past"


async def test_publishing_again_leaves_a_closed_race_closed(create_editor, clock):
    editor = await create_editor(closed_at=clock.now)

    assert (await editor.publish_race()).json()["status"] == "closed"
