from importlib import import_module
from pkgutil import walk_packages

import bashirni


def import_modules_named(suffix):
    modules = walk_packages(bashirni.__path__, "bashirni.")
    return [import_module(module.name) for module in modules if module.name.endswith(suffix)]


def test_every_blueprint_is_registered(app):
    expected_names = {module.blueprint.name for module in import_modules_named("routes")}

    assert expected_names <= app.blueprints.keys()


def test_every_periodic_task_is_scheduled(app):
    modules = import_modules_named(".tasks")
    expected_names = {name for module in modules for name in module.PERIODIC_TASKS}

    assert app.extensions["celery"].conf.beat_schedule.keys() == expected_names
