"""Store purchases and the plan that they grant."""
