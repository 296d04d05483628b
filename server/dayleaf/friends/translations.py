from pathlib import Path

from dayleaf.i18n import Catalog

CATALOG = Catalog(Path(__file__).parent / "locales")
