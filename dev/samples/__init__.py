"""Generator of the sample catalog: original kits with drawn manuals."""
