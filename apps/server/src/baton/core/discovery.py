"""Finds models, routers, tasks and commands by their conventional file names."""

from importlib import import_module
from importlib.util import find_spec
from pkgutil import iter_modules
from types import ModuleType


def list_submodule_names(package_name: str) -> list[str]:
    package = import_module(package_name)
    return [module.name for module in iter_modules(package.__path__, f"{package_name}.")]


def import_models() -> None:
    for name in list_submodule_names("baton.models"):
        import_module(name)


def import_module_files(file_stem: str) -> list[ModuleType]:
    """Import `baton.modules.<name>.<file_stem>` for each module that has that file."""
    names = [f"{name}.{file_stem}" for name in list_submodule_names("baton.modules")]
    return [import_module(name) for name in names if find_spec(name)]
