import redis

from alecrim.sync.notifications import ChangePublisher, get_channel_name
from tests.builders import create_id


def read_channel(subscription):
    return subscription.get_message(timeout=10)["channel"].decode()


def test_a_burst_of_changes_is_announced_once_per_user(redis_url, monkeypatch):
    timers = []
    monkeypatch.setattr("threading.Timer.start", lambda timer: timers.append(timer))
    user_ids = [create_id(), create_id()]
    channels = [get_channel_name(user_id) for user_id in user_ids]
    publisher = ChangePublisher(redis_url)
    with redis.Redis.from_url(redis_url) as client, client.pubsub() as subscription:
        for channel in [*channels, "end"]:
            subscription.subscribe(channel)
            read_channel(subscription)

        for user_id in user_ids * 3:
            publisher.publish_change(user_id)
        for timer in timers:
            timer.function()
        client.publish("end", "")

        received_channels = list(iter(lambda: read_channel(subscription), "end"))
    assert sorted(received_channels) == sorted(channels)
