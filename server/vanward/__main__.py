from vanward.cli import cli

cli(prog_name="vanward")
