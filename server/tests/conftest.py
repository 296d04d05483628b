pytest_plugins = [
    "tests.support.application",
    "tests.support.events",
    "tests.support.factories",
    "tests.support.friends",
    "tests.support.generation",
    "tests.support.sign_in",
    "tests.support.leagues",
    "tests.support.processes",
]

# Run only when named, by `npm run test:faults`.
collect_ignore = ["faults"]
