from concurrent.futures import ThreadPoolExecutor

ATTEMPT_COUNT = 10


def test_simultaneous_notification_and_purchase_request_both_succeed(store, rider):
    purchase = store.create_purchase(rider)

    with ThreadPoolExecutor() as executor:
        for _ in range(ATTEMPT_COUNT):
            notification = executor.submit(store.send_notification, purchase)
            request = executor.submit(store.present_purchase, rider, purchase)

            assert (notification.result().status_code, request.result().status_code) == (204, 200)
