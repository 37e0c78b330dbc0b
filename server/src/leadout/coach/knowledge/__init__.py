"""Articles of training science, and ranked search over them."""
