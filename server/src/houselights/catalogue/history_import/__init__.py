"""Import of a member's past events from a spreadsheet or from the Catalogue's own export."""
