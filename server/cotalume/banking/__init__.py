"""What is specific to the bank: slip numbering and CNAB 240 files."""
