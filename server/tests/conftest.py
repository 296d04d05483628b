pytest_plugins = [
    "tests.support.application",
    "tests.support.events",
    "tests.support.factories",
    "tests.support.friends",
    "tests.support.generation",
    "tests.support.sign_in",
    "tests.support.leagues",
]
