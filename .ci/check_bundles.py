"""Fails if an exported phone bundle holds anything from dev/ or exceeds the size limit."""

import json
import sys
from pathlib import Path

MAX_BUNDLE_BYTES = 6_500_000
# Source map paths are relative to the repository root.
PRODUCTION_ENTRY = "/apps/mobile/index.ts"
DEVELOPMENT_PREFIXES = ("/dev/", "/node_modules/@cotalume/", "/node_modules/react-native-web/")


def check_bundle(export_directory: Path, platform: str) -> None:
    [bundle_path] = export_directory.glob(f"_expo/static/js/{platform}/*.hbc")
    bundle = bundle_path.read_bytes()
    sources = json.loads(bundle_path.with_suffix(".hbc.map").read_bytes())["sources"]
    test_password = json.loads(Path("dev/seed/logins.json").read_bytes())["password"]
    development_sources = [source for source in sources if source.startswith(DEVELOPMENT_PREFIXES)]

    if PRODUCTION_ENTRY not in sources:
        sys.exit(f"platform={platform}: the source map does not list {PRODUCTION_ENTRY}")
    if development_sources:
        sys.exit(f"platform={platform}: the bundle holds development_sources={development_sources}")
    if test_password.encode() in bundle:
        sys.exit(f"platform={platform}: the bundle holds the test password")
    if len(bundle) > MAX_BUNDLE_BYTES:
        sys.exit(f"platform={platform}: size_bytes={len(bundle)} exceeds max_bytes={MAX_BUNDLE_BYTES}")
    print(f"{platform}: {len(bundle) / 1e6:.2f} MB from {len(sources)} sources, none in dev/")


if __name__ == "__main__":
    for platform_name in ("android", "ios"):
        check_bundle(Path(sys.argv[1]), platform_name)
