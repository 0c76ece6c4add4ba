"""Reading and writing tables as people and spreadsheet programs save them."""
