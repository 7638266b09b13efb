"""Partner clubs, leagues and federations: their rosters and their members' feed."""
